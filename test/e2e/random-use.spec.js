const { test, expect, title } = require('./app');

const RUNS = [1, 2, 3, 4];
const STEPS_PER_RUN = 500;

/** Runs in the page, which makes 2,000 steps affordable. */
async function wander({ seed, steps }) {
  let state = seed;
  const random = (below) => {
    state = (state * 48271) % 2147483647;
    return state % below;
  };
  const pick = (list) => list[random(list.length)];
  const shown = (selector) =>
    [...(document.querySelector('[role=dialog]') ?? document).querySelectorAll(selector)].filter((element) =>
      element.checkVisibility(),
    );
  const PATHS =
    'pipe flanges valves fittings olets blanks gaskets bolt-up bolt-chart tighten pipe-length ratings compare sequence identify search calculator favorites recents settings nowhere'.split(
      ' ',
    );
  const PARAMS = {
    nps: ['1/2', '2', '6', '24', '30', '7', '1/0', ''],
    nps2: ['1', '4'],
    class: ['150', '300', '125', '75', '3000', 'x'],
    type: ['WN', 'BL', 'check', 'tee', 'socket', '__proto__'],
    ends: ['RTJ', 'BW', 'SW'],
    q: ['6 150', '%'],
  };
  const TEXTS = ['15 7/8', '10', '-3', 'abc', '6 300 gate', '1/0', '9'.repeat(300), '', '8x6'];

  const ACTIONS = {
    tap: () => pick(shown('button, a, [role=button]'))?.click(),
    choose: () => pick(shown('[role=radio]'))?.click(),
    turn: () => pick(shown('[role=radiogroup] > :last-child'))?.scrollBy(0, (random(9) - 4) * 48),
    type() {
      const input = pick(shown('input'));
      if (!input) return ACTIONS.tap();
      Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value').set.call(input, pick(TEXTS));
      input.dispatchEvent(new Event('input', { bubbles: true }));
    },
    link() {
      const given = Object.entries(PARAMS).filter(() => random(4) === 0);
      history.pushState(
        null,
        '',
        `/${pick(PATHS)}?${new URLSearchParams(given.map(([name, values]) => [name, pick(values)]))}`,
      );
      dispatchEvent(new PopStateEvent('popstate'));
    },
  };

  const visited = new Set();
  const faults = [];
  for (let step = 0; step < steps; step++) {
    ACTIONS[pick(['tap', 'tap', 'tap', 'choose', 'choose', 'turn', 'turn', 'type', 'link'])]();
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    visited.add(location.pathname);
    const fault = /could not be|undefined|NaN|Infinity/.exec(document.body.innerText);
    if (fault || shown('h1, h2').length === 0)
      faults.push(`step ${step} at ${location.href}: ${fault ?? 'blank'}`);
  }
  return { faults, screens: visited.size };
}

for (const seed of RUNS)
  test(`${STEPS_PER_RUN} random taps, turns and links from seed ${seed} end with no crash`, async ({
    page,
  }) => {
    test.setTimeout(600_000);
    await page.addInitScript(() => (window.print = () => {}));
    await page.goto('/');
    await expect(title(page)).toBeVisible();
    const { faults, screens } = await page.evaluate(wander, { seed: seed * 7919, steps: STEPS_PER_RUN });
    expect(faults).toEqual([]);
    expect(screens).toBeGreaterThan(12);
  });
