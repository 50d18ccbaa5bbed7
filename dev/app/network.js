export { network } from '@/modules/pinned-network';
