import { z } from 'zod';

export const conditionSchema = z
  .enum([
    'diabetes',
    'hypertension',
    'high_cholesterol',
    'heart_disease',
    'stroke',
    'kidney_disease',
    'dementia',
    'parkinsons',
    'knee_osteoarthritis',
    'osteoporosis',
    'glaucoma',
    'copd',
    'paralysis',
    'pressure_sore',
  ])
  .meta({ id: 'Condition' });

export const assistiveDeviceSchema = z
  .enum([
    'cane',
    'walker',
    'crutches',
    'wheelchair',
    'hospital_bed',
    'urinary_catheter',
    'adult_diaper',
    'hearing_aid',
    'feeding_tube',
    'oxygen_concentrator',
  ])
  .meta({ id: 'AssistiveDevice' });

export const bloodGroupSchema = z.enum(['A', 'B', 'AB', 'O', 'unknown']).meta({ id: 'BloodGroup' });

export const rhFactorSchema = z.enum(['positive', 'negative', 'unknown']).meta({ id: 'RhFactor' });

export const selfCareLevelSchema = z
  .enum(['independent', 'partial', 'dependent', 'bedridden'])
  .meta({ id: 'SelfCareLevel' });
