import type { Language } from '../../codes/people.codes.js';
import type { ScreenTarget } from '../../codes/screen-target.js';
import type { Rules } from '../../config/rules.js';

export type LocalizedText = Record<Language, string>;

/** The server settings that reply texts quote. */
interface ReplySettings extends Rules {
  supportPhone: string;
}

export type HelpTopicId =
  | 'about_service'
  | 'home_care'
  | 'hospital_escort'
  | 'hospital_list'
  | 'service_area'
  | 'time_slots'
  | 'overnight_care'
  | 'contact_support'
  | 'about_assistant'
  | 'how_to_book'
  | 'lead_time'
  | 'matching'
  | 'no_match'
  | 'cancel_booking'
  | 'automatic_cancellation'
  | 'reschedule'
  | 'book_again'
  | 'carer_kinds'
  | 'carer_screening'
  | 'choose_carer'
  | 'contact_carer'
  | 'carer_late'
  | 'carer_withdrawal'
  | 'complaint'
  | 'review_carer'
  | 'become_carer'
  | 'carer_availability'
  | 'how_to_pay'
  | 'pay_on_same_phone'
  | 'deposit'
  | 'balance'
  | 'upload_slip'
  | 'slip_review'
  | 'slip_rejected'
  | 'refund'
  | 'receipt'
  | 'track_job'
  | 'visit_report'
  | 'wellbeing'
  | 'emergency_card'
  | 'add_medicine'
  | 'edit_medicine'
  | 'dose_reminders'
  | 'confirm_dose'
  | 'missed_dose'
  | 'doctor_summary'
  | 'add_elder'
  | 'several_elders'
  | 'edit_elder'
  | 'delete_elder'
  | 'link_accounts'
  | 'link_problem'
  | 'invite_relative'
  | 'unlink'
  | 'sign_in'
  | 'change_phone'
  | 'sign_out'
  | 'language'
  | 'text_size'
  | 'notifications'
  | 'offline'
  | 'privacy'
  | 'export_data'
  | 'delete_account';

export interface HelpTopic {
  /** The question that suggestions show. It must retrieve this topic. */
  title: LocalizedText;
  /** Other ways to ask, separated by `|`. Synonyms make each one serve both languages. */
  examples: string;
  formatAnswer: (settings: ReplySettings) => LocalizedText;
  screen?: ScreenTarget['screen'];
  relatedTopicIds: readonly [HelpTopicId, HelpTopicId];
}

export type HelpTopicGroup = Partial<Record<HelpTopicId, HelpTopic>>;
