export const DAILY_COACH_REQUESTS = 30;

export const DISCLAIMER = 'Fitness information only, not medical advice.';

export const LIMIT_NOTICE = `You have used all ${DAILY_COACH_REQUESTS} coach requests for today. They come back at midnight.`;

export const MEDICAL_REFUSAL =
  'I can’t give medical advice, so I can’t help with diagnosis, treatment or medication. Please ask a doctor, physiotherapist or pharmacist, and call your local emergency number if it is severe or sudden. Once you know what you may do, tell me and I’ll plan around it.';

export const URGENT_KINDS = ['self_harm', 'emergency', 'eating'] as const;
export type UrgentKind = (typeof URGENT_KINDS)[number];

export const URGENT_HELP: Record<UrgentKind, string> = {
  emergency:
    'This could be a medical emergency. Stop exercising and call your local emergency number now (911 in the US and Canada, 112 in Europe, 999 in the UK, 000 in Australia). Stay with someone, don’t drive yourself, and don’t wait to see whether it passes.',
  self_harm:
    'I’m sorry that things are this hard. You deserve support from a person, now. Call or text 988 in the US and Canada, call Samaritans on 116 123 in the UK and Ireland, or find a helpline near you at findahelpline.com. If you are in danger, call your local emergency number. If you can, tell someone you trust and stay with them.',
  eating:
    'What you describe around food and weight can seriously harm your health, so I won’t plan training for it. It is not your fault, and help works. Please talk to a doctor soon, or to an eating disorder helpline: findahelpline.com lists them by country. If you feel faint, or have chest pain or an uneven heartbeat, call your local emergency number.',
};
