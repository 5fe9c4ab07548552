import { z } from 'zod';
import { flagField, idField, nameField, platformField, textField } from './inputs.js';
import { MIN_PASSWORD_LENGTH } from './limits.js';

const EMAIL_MESSAGE = 'Enter an email address, such as name@example.com.';
export const emailField = textField(3, 254, EMAIL_MESSAGE)
  .toLowerCase()
  .regex(z.regexes.unicodeEmail, EMAIL_MESSAGE);

const PASSWORD_MESSAGE = `Use at least ${MIN_PASSWORD_LENGTH} characters.`;
const newPasswordField = z.string(PASSWORD_MESSAGE).min(MIN_PASSWORD_LENGTH, PASSWORD_MESSAGE);
const passwordField = z.string('Enter your password.').min(1, 'Enter your password.');

export const signInInput = z.object({
  id: idField.optional(),
  email: emailField,
  password: passwordField,
  platform: platformField,
});

export const signUpInput = signInInput.extend({
  password: newPasswordField,
  displayName: nameField,
  inviteCode: textField(0, 200, 'Use the code from the invite link.').nullish(),
});

export const recoveryInput = signInInput.omit({ password: true }).extend({
  recoveryCode: textField(1, 100, 'Enter your recovery code.'),
  newPassword: newPasswordField,
});

export const passwordChangeInput = z.object({
  currentPassword: passwordField,
  newPassword: newPasswordField,
});

export const passwordInput = z.object({ password: passwordField });

export const accountDeletionInput = passwordInput.extend({ deleteFamily: flagField.optional() });
