import type { TextInputProps } from 'react-native';
import { string } from 'yup';

import { i18n } from '../../localization/i18n';

export const emailRule = string()
  .trim()
  .required(i18n.t('account.errors.email'))
  .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, i18n.t('account.errors.email'));

export const passwordRule = string().required(
  i18n.t('account.errors.password'),
);

export const newPasswordRule = string()
  .defined()
  .min(8, i18n.t('account.errors.shortPassword'))
  .max(256, i18n.t('account.errors.longPassword'));

export const EMAIL_INPUT = {
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  inputMode: 'email',
} satisfies TextInputProps;

export const PASSWORD_INPUT = {
  autoCapitalize: 'none',
  autoComplete: 'current-password',
  autoCorrect: false,
  secureTextEntry: true,
} satisfies TextInputProps;

export const NEW_PASSWORD_INPUT = {
  ...PASSWORD_INPUT,
  autoComplete: 'new-password',
} satisfies TextInputProps;
