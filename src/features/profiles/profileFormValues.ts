import type { TFunction } from 'i18next';
import * as z from 'zod';

import {
  BRANCH_NAME_MAX_LENGTH,
  NAME_MAX_LENGTH,
  normalizeDigits,
  type IsoDate,
  type Profile,
} from '@/domain';

function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** An empty string stands for a field without a value. */
export function createProfileFormSchema(t: TFunction) {
  function createNameSchema(maximum: number) {
    return z
      .string()
      .overwrite(collapseWhitespace)
      .max(maximum, t('passbook.profileForm.errors.tooLong', { maximum }));
  }

  return z
    .object({
      name: createNameSchema(NAME_MAX_LENGTH).min(1, t('passbook.profileForm.errors.name')),
      dob: z.string().min(1, t('passbook.profileForm.errors.dob')),
      accountOpenDate: z.string(),
      accountSuffix: z
        .string()
        .overwrite((text) => normalizeDigits(text).replace(/\s/g, ''))
        .regex(/^(\d{4})?$/, t('passbook.profileForm.errors.accountSuffix')),
      branchName: createNameSchema(BRANCH_NAME_MAX_LENGTH),
      tenthPassed: z.boolean(),
      isClosed: z.boolean(),
      accountCloseDate: z.string(),
    })
    .refine(({ isClosed, accountCloseDate }) => !isClosed || accountCloseDate !== '', {
      path: ['accountCloseDate'],
      error: t('passbook.profileForm.errors.accountCloseDate'),
    });
}

export type ProfileFormValues = z.infer<ReturnType<typeof createProfileFormSchema>>;

export function toProfileFormValues(
  profile: Profile | undefined,
  today: IsoDate,
): ProfileFormValues {
  return {
    name: profile?.name ?? '',
    dob: profile?.dob ?? '',
    accountOpenDate: profile?.accountOpenDate ?? today,
    accountSuffix: profile?.accountSuffix ?? '',
    branchName: profile?.branchName ?? '',
    tenthPassed: profile?.tenthPassed ?? false,
    isClosed: profile?.accountCloseDate !== undefined,
    accountCloseDate: profile?.accountCloseDate ?? '',
  };
}

/** Joins validated `values` with the fields that the form does not edit. */
export function toProfile(
  { accountSuffix, branchName, isClosed, accountCloseDate, ...requiredValues }: ProfileFormValues,
  { missedFys, ...metadata }: Pick<Profile, 'id' | 'createdAt' | 'updatedAt' | 'missedFys'>,
): Profile {
  return {
    ...metadata,
    ...requiredValues,
    ...(accountSuffix !== '' && { accountSuffix }),
    ...(branchName !== '' && { branchName }),
    ...(isClosed && { accountCloseDate }),
    ...(missedFys && { missedFys }),
  };
}
