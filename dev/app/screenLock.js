export { phoneScreenLock as screenLock } from '@/src/device/screenLock';
