import { extractExpoPathFromURL } from 'expo-router/build/fork/extractPathFromURL';
import { redirectSystemPath } from '@/app/+native-intent';

const routed = (path) => extractExpoPathFromURL([], redirectSystemPath({ path }));

test.each([
  ['pipefitref://search?q=6%22%20300%23%20gate', 'search?q=6%22%20300%23%20gate'],
  ['pipefitref:///search?q=OS%26Y%2B', 'search?q=OS%26Y%2B'],
  ['pipefitref://flanges?nps=1-1%2F2&class=300', 'flanges?nps=1-1%2F2&class=300'],
  ['pipefitref://', ''],
])('%s reaches the router whole', (link, path) => expect(routed(link)).toBe(path));
