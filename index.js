import { network } from '@/modules/pinned-network';
import { launch } from '@/src/root/launch';

launch({ network, reportError() {} });
