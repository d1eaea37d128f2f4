import { z } from 'zod';

export const carerKindSchema = z
  .enum(['carer', 'nursing_assistant', 'nurse'])
  .meta({ id: 'CarerKind' });
export type CarerKind = z.output<typeof carerKindSchema>;

export const carerStatusSchema = z
  .enum(['pending', 'verified', 'rejected', 'suspended'])
  .meta({ id: 'CarerStatus' });
export type CarerStatus = z.output<typeof carerStatusSchema>;

export const traitSchema = z
  .enum(['overnight', 'own_vehicle', 'pet_friendly', 'vaccinated'])
  .meta({ id: 'Trait' });
export type Trait = z.output<typeof traitSchema>;

export const spokenLanguageSchema = z
  .enum([
    'thai',
    'english',
    'isan',
    'northern_thai',
    'southern_thai',
    'chinese',
    'malay',
    'burmese',
    'khmer',
  ])
  .meta({ id: 'SpokenLanguage' });
export type SpokenLanguage = z.output<typeof spokenLanguageSchema>;

export const specialtySchema = z
  .enum([
    'dementia',
    'stroke',
    'diabetes',
    'bedridden',
    'post_surgery',
    'wound_care',
    'tube_feeding',
    'physiotherapy',
    'palliative',
    'parkinsons',
    'companionship',
  ])
  .meta({ id: 'Specialty' });
export type Specialty = z.output<typeof specialtySchema>;

export const reviewTagSchema = z
  .enum([
    'punctual',
    'gentle',
    'attentive',
    'skilled',
    'good_communication',
    'friendly',
    'clean',
    'would_book_again',
  ])
  .meta({ id: 'ReviewTag' });
export type ReviewTag = z.output<typeof reviewTagSchema>;
