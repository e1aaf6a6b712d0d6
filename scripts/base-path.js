/** Where on its site the web build lives: "" for the root, or such as "/pipes", however its slashes were typed. */
const BASE_PATH = `/${process.env.BASE_PATH ?? ''}/`.replace(/\/+/g, '/').slice(0, -1);

module.exports = { BASE_PATH };
