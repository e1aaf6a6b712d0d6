// Written by `npm run art`.
export const MODULE_ART: Record<string, { light: number; dark: number }> = {
  pipe: { light: require('./pipe-light.png'), dark: require('./pipe-dark.png') },
  flanges: { light: require('./flanges-light.png'), dark: require('./flanges-dark.png') },
  valves: { light: require('./valves-light.png'), dark: require('./valves-dark.png') },
  fittings: { light: require('./fittings-light.png'), dark: require('./fittings-dark.png') },
  olets: { light: require('./olets-light.png'), dark: require('./olets-dark.png') },
  blanks: { light: require('./blanks-light.png'), dark: require('./blanks-dark.png') },
  gaskets: { light: require('./gaskets-light.png'), dark: require('./gaskets-dark.png') },
};
