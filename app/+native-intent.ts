export { redirectSystemPath } from '@/lib/device/system-link';
