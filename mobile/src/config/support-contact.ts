/** Whom a rejected or deactivated user can ask. A deployment may set either, both or neither. */
export interface SupportContact {
  /** As it is shown, with any spaces or punctuation. */
  phone?: string;
  email?: string;
}

export function getSupportContact(): SupportContact {
  return {
    phone: process.env.EXPO_PUBLIC_SUPPORT_PHONE,
    email: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
  };
}
