import { z } from 'zod';
import { flagField, nameField, platformField, textField } from './inputs.js';
import { MIN_PASSWORD_LENGTH } from './limits.js';

const EMAIL_MESSAGE = 'Enter an email address, such as name@example.com.';
export const emailField = textField(3, 254, EMAIL_MESSAGE)
  .toLowerCase()
  .regex(z.regexes.unicodeEmail, EMAIL_MESSAGE);

const PASSWORD_MESSAGE = `Use at least ${MIN_PASSWORD_LENGTH} characters.`;
const newPasswordField = z.string(PASSWORD_MESSAGE).min(MIN_PASSWORD_LENGTH, PASSWORD_MESSAGE);
const passwordField = z.string('Enter your password.').min(1, 'Enter your password.');

export const signInInput = z.object({
  email: emailField,
  password: passwordField,
  platform: platformField,
});

export const signUpInput = signInInput.extend({
  password: newPasswordField,
  displayName: nameField,
});

export const passwordChangeInput = z.object({
  currentPassword: passwordField,
  newPassword: newPasswordField,
});

export const accountDeletionInput = z.object({
  password: passwordField,
  deleteFamily: flagField.optional(),
});
