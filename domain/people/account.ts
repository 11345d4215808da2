import { z } from 'zod';
import { id, instant, text, timeZone } from '../fields';
import { failsWith } from '../problem';
import { profileSchema } from './profile';

export const ROLES = ['member', 'coach', 'admin'] as const;
export const STAFF_ROLES = ['coach', 'admin'] as const;
export type Role = (typeof ROLES)[number];
export type StaffRole = (typeof STAFF_ROLES)[number];

export const SPECIALTIES = [
  'personalTrainer',
  'dietitian',
  'nutritionist',
  'doctor',
  'psychologist',
  'counsellor',
  'menopauseSpecialist',
  'behaviourSpecialist',
  'other',
] as const;
export type Specialty = (typeof SPECIALTIES)[number];

export const MIN_PASSWORD_LENGTH = 8;
// bcrypt ignores whatever follows, so a longer password would be weaker than it looks.
const MAX_PASSWORD_BYTES = 72;

const email = z.string().trim().toLowerCase().min(1).max(254).check(z.email());

const tooLong = failsWith('passwordTooLong', { max: MAX_PASSWORD_BYTES });
const typedPassword = z
  .string()
  // Normalising can shorten it, but takes minutes over a long run of accents.
  .refine((password) => password.length <= 4 * MAX_PASSWORD_BYTES, tooLong)
  .normalize('NFC')
  .min(1)
  .refine((password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES, tooLong);
const newPassword = typedPassword.min(MIN_PASSWORD_LENGTH);
export const token = z.string().min(1).max(200);

export const signUpSchema = z.object({ email, password: newPassword });
export const logInSchema = z.object({ email, password: typedPassword });
export const firstAdminSchema = signUpSchema.extend({ token });
export const linkRequestSchema = z.object({ email, resetPassword: z.boolean().default(false) });
export const passwordChangeSchema = z.object({
  password: newPassword,
  currentPassword: typedPassword.optional(),
});
const specialty = z.enum(SPECIALTIES).nullable().default(null);
export const inviteSchema = z.object({ email, role: z.enum(STAFF_ROLES), specialty });
export type Invitee = z.output<typeof inviteSchema>;
export const invitationSchema = z.object({ link: z.string().describe('Signs her in once, within 7 days.') });
export type Invitation = z.output<typeof invitationSchema>;

export const staffEditSchema = z.object({
  name: text(80),
  specialty,
  acceptingMembers: z.boolean().default(true),
});
export type StaffEdit = z.output<typeof staffEditSchema>;
export const staffProfileSchema = staffEditSchema.extend({ timeZone });

export const tokensSchema = z.object({
  userId: id,
  accessToken: z.string(),
  /** Left out when it was asked for as a cookie. */
  refreshToken: z.string().optional(),
});
export type Tokens = z.output<typeof tokensSchema>;

export const REFRESH_COOKIE_PATH = '/auth';

/**
 * A browser holds its refresh token in halves. Scripts cannot reach the first. The page can erase the second, which
 * is how it signs out offline. Cookies ignore ports, so two servers on one host need different names.
 */
export const refreshCookieNames = (port: string): { hidden: string; erasable: string } => ({
  hidden: `refresh${port}`,
  erasable: `refresh${port}-rest`,
});

export const personSchema = z.object({
  id,
  role: z.enum(ROLES),
  email: z.string(),
  name: z.string().nullable(),
  specialty: z.enum(SPECIALTIES).nullable(),
  coachId: id.nullable(),
  acceptingMembers: z.boolean(),
  /** False for an invited expert who has not yet opened her link. */
  hasSignedIn: z.boolean(),
  /** False once an admin has deactivated her. */
  active: z.boolean(),
  createdAt: instant,
});
export type Person = z.output<typeof personSchema>;

export const meSchema = profileSchema.partial().extend({
  ...personSchema.shape,
  onboarded: z.boolean(),
  coach: personSchema.pick({ name: true, specialty: true }).nullable(),
  threadId: id.nullable(),
  hasPassword: z.boolean(),
  emailConfirmed: z.boolean(),
});
export type Me = z.output<typeof meSchema>;

export const serviceInfoSchema = z.object({
  /** False when mail is written to a folder on the server. */
  sendsMail: z.boolean(),
  /** Present only on the demo, whose people are all fictional. */
  demo: z
    .object({
      password: z.string(),
      people: z.array(
        z.object({ email: z.string(), name: z.string(), role: z.enum(ROLES), story: z.string() }),
      ),
    })
    .nullable(),
});
export type ServiceInfo = z.output<typeof serviceInfoSchema>;
