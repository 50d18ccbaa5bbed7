import { z } from 'zod';
import { t } from '@/src/strings';

const problem = (name) => t(`shells.linuxLogin.problems.${name}`);

/** Both are typed into a terminal, where a control character would act as a key. */
export const linuxLoginFields = z.object({
  username: z
    .string()
    .trim()
    .min(1, problem('noUsername'))
    .max(64, problem('longUsername'))
    .regex(/^[^\0- \x7f]*$/, problem('badUsername')),
  password: z
    .string()
    .min(1, problem('noPassword'))
    .max(200, problem('longPassword'))
    .regex(/^[^\0-\x1f\x7f]*$/, problem('badPassword')),
});
