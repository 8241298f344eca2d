import { MINUTE_MS, SIGN_IN_CODE_TTL_MS, type Language } from '@alun/core';
import type { MailContent } from './dependencies';

interface MessageTemplates {
  formatSignInSms(code: string): string;
  formatSignInMail(code: string): MailContent;
  formatEmailChangeMail(code: string): MailContent;
  formatEmailChangedMail(newEmail: string): MailContent;
}

const CODE_TTL_MINUTES = SIGN_IN_CODE_TTL_MS / MINUTE_MS;
const ENGLISH_FOOTER = `It works once and expires in ${CODE_TTL_MINUTES} minutes. Don’t share it with anyone.\nIf you didn’t ask for it, you can ignore this email.`;
const INDONESIAN_FOOTER = `Kode hanya bisa dipakai sekali dan berlaku ${CODE_TTL_MINUTES} menit. Jangan bagikan kepada siapa pun.\nJika kamu tidak memintanya, abaikan email ini.`;

export const MESSAGE_TEMPLATES: Record<Language, MessageTemplates> = {
  en: {
    formatSignInSms: (code) =>
      `${code} is your Alun sign-in code. It expires in ${CODE_TTL_MINUTES} minutes. Do not share it.`,
    formatSignInMail: (code) => ({
      subject: 'Your Alun sign-in code',
      text: `Enter this code in Alun to sign in:\n\n${code}\n\n${ENGLISH_FOOTER}`,
    }),
    formatEmailChangeMail: (code) => ({
      subject: 'Confirm your new email for Alun',
      text: `Enter this code in Alun to use this address for your account:\n\n${code}\n\n${ENGLISH_FOOTER}`,
    }),
    formatEmailChangedMail: (newEmail) => ({
      subject: 'Your Alun email was changed',
      text: `Your Alun account now uses ${newEmail} instead of this address.\n\nIf you didn’t make this change, write to us straight away at the address in the app’s privacy policy.`,
    }),
  },
  id: {
    formatSignInSms: (code) =>
      `${code} adalah kode masuk Alun kamu. Berlaku ${CODE_TTL_MINUTES} menit. Jangan bagikan kode ini.`,
    formatSignInMail: (code) => ({
      subject: 'Kode masuk Alun kamu',
      text: `Ketik kode ini di Alun untuk masuk:\n\n${code}\n\n${INDONESIAN_FOOTER}`,
    }),
    formatEmailChangeMail: (code) => ({
      subject: 'Konfirmasi email barumu untuk Alun',
      text: `Ketik kode ini di Alun untuk memakai alamat ini di akunmu:\n\n${code}\n\n${INDONESIAN_FOOTER}`,
    }),
    formatEmailChangedMail: (newEmail) => ({
      subject: 'Email Alun kamu telah diganti',
      text: `Akun Alun kamu sekarang memakai ${newEmail}, bukan alamat ini lagi.\n\nJika bukan kamu yang menggantinya, segera hubungi kami lewat alamat di kebijakan privasi aplikasi.`,
    }),
  },
};
