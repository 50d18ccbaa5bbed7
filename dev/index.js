import { launch } from '@/src/root/launch';
import { billing } from './app/billing';
import { network } from './app/network';
import { prepare } from './app/prepare';
import { screenLock } from './app/screenLock';

prepare();
launch({ network, billing, screenLock, reportError: console.error });
