/** The text colour and the ground that go together for each kind of message. */
export const MESSAGE_TONES = {
  info: { text: 'brand', ground: 'tint' },
  neutral: { text: 'muted', ground: 'sunken' },
  warning: { text: 'warning', ground: 'warningTint' },
  danger: { text: 'danger', ground: 'dangerTint' },
  success: { text: 'success', ground: 'successTint' },
} as const;

export type MessageTone = keyof typeof MESSAGE_TONES;
