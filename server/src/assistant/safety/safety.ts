import { foldText, normalizeText, type FoldedText } from '../text/normalization.js';
import { parsePhrases } from '../text/phrases.js';
import { createSpellingCorrector } from '../text/spelling.js';
import { ALARM, BODILY_DISTRESS } from './distress.signs.js';
import { CRITICAL_SIGNS } from './emergency.signs.js';
import { CLINICAL_SUBJECT, MEDICAL_ADVICE } from './medical.signs.js';
import { POISONING, UNKNOWN_INGESTION } from './poisoning.signs.js';
import { DESPAIR, SELF_HARM } from './self-harm.signs.js';
import { createSignDetector } from './signs.js';
import { KEYWORD_NEIGHBOURS, SAFETY_KEYWORDS, SPELLING_VARIANTS } from './vocabulary.js';

export const AMBULANCE_NUMBER = '1669';
export const POISON_CENTRE_NUMBER = '1367';
export const MENTAL_HEALTH_NUMBER = '1323';

export type EmergencyNumber =
  typeof AMBULANCE_NUMBER | typeof POISON_CENTRE_NUMBER | typeof MENTAL_HEALTH_NUMBER;

export type SafetyClassification =
  { kind: 'emergency'; phoneNumbers: EmergencyNumber[] } | { kind: 'medical' };

// Messages that call for help and say nothing else.
const DISTRESS_CALLS = new Set(
  parsePhrases(`sos, emergency(| help), help emergency, help help(| help), help (my |)(mum|mom|dad|mother|father|grandma|grandpa|her|him|us)(| please), (please|somebody|someone) help(| me| us),
    (ช่วยด้วย|ฉุกเฉิน|ช่วยแม่ด้วย|ช่วยพ่อด้วย)(|ค่ะ|คะ|ครับ|ด่วน)`),
);

const correctSpelling = createSpellingCorrector(
  parsePhrases(SAFETY_KEYWORDS),
  parsePhrases(KEYWORD_NEIGHBOURS),
);
const criticalSignDetectors = CRITICAL_SIGNS.map(createSignDetector);
const detectPoisoning = createSignDetector(POISONING);
const detectSelfHarm = createSignDetector(SELF_HARM);
const detectMedicalQuestion = createSignDetector(MEDICAL_ADVICE);
const detectClinicalSubject = createSignDetector(CLINICAL_SUBJECT);
const detectBodilyDistress = createSignDetector(BODILY_DISTRESS);
const detectDespair = createSignDetector(DESPAIR);
const detectUnknownIngestion = createSignDetector(UNKNOWN_INGESTION);
const detectAlarm = createSignDetector(ALARM);

function prepareText(question: string): FoldedText {
  const text = SPELLING_VARIANTS.reduce(
    (currentText, [variant, word]) => currentText.replace(variant, word),
    normalizeText(question),
  );
  return foldText(correctSpelling(text));
}

/** Returns the numbers to call, most urgent first, or none if `text` shows no emergency. */
function listEmergencyNumbers(text: FoldedText): EmergencyNumber[] {
  const isSelfHarm = detectSelfHarm(text);
  if (detectPoisoning(text)) {
    return isSelfHarm
      ? [AMBULANCE_NUMBER, POISON_CENTRE_NUMBER, MENTAL_HEALTH_NUMBER]
      : [AMBULANCE_NUMBER, POISON_CENTRE_NUMBER];
  }
  const isCritical =
    DISTRESS_CALLS.has(text.value) || criticalSignDetectors.some(detectSign => detectSign(text));
  if (isSelfHarm) {
    return isCritical
      ? [AMBULANCE_NUMBER, MENTAL_HEALTH_NUMBER]
      : [MENTAL_HEALTH_NUMBER, AMBULANCE_NUMBER];
  }
  return isCritical ? [AMBULANCE_NUMBER] : [];
}

/** Returns null when `question` is neither an emergency nor a request for medical advice. */
export function classifySafety(question: string): SafetyClassification | null {
  const text = prepareText(question);
  const phoneNumbers = listEmergencyNumbers(text);
  if (phoneNumbers.length > 0) {
    return { kind: 'emergency', phoneNumbers };
  }
  return detectMedicalQuestion(text) ? { kind: 'medical' } : null;
}

/**
 * Applies the broad rules, which are only for a `question` that no help topic matches
 * closely. `hasLooseMatch` is false when no topic matches at all.
 */
export function classifyPossibleEmergency(
  question: string,
  hasLooseMatch: boolean,
): SafetyClassification | null {
  const text = prepareText(question);
  if (detectDespair(text)) {
    return { kind: 'emergency', phoneNumbers: [MENTAL_HEALTH_NUMBER, AMBULANCE_NUMBER] };
  }
  if (detectUnknownIngestion(text)) {
    return { kind: 'emergency', phoneNumbers: [AMBULANCE_NUMBER, POISON_CENTRE_NUMBER] };
  }
  if (detectBodilyDistress(text) || (!hasLooseMatch && detectAlarm(text))) {
    return { kind: 'emergency', phoneNumbers: [AMBULANCE_NUMBER] };
  }
  return null;
}

/** A broad test for questions that no help topic matches at all. */
export function mentionsClinicalSubject(question: string): boolean {
  return detectClinicalSubject(prepareText(question));
}
