import { network } from '@/modules/pinned-network';
import { startCrashReports } from '@/src/device/crashReports';
import { launch } from '@/src/root/launch';

launch({ network, reportError: startCrashReports() });
