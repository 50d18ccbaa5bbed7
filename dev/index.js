import { launch } from '@/src/root/launch';
import { billing } from './app/billing';
import { network } from './app/network';
import { prepare } from './app/prepare';

prepare();
launch({ network, billing, reportError: console.error });
