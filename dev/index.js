import { launch } from '@/src/root/launch';
import { billing } from './app/billing';
import { onMissingString } from './app/missingStrings';
import { network } from './app/network';
import { prepare } from './app/prepare';
import { screenLock } from './app/screenLock';

onMissingString((key) => Promise.reject(new Error(`No string for ${key}`)));
prepare();
launch({ network, billing, screenLock, reportError: console.error });
