import type { Therapist } from '@remanso/core/contracts';
import type { Seeder } from './seed';

/** A plainly fictional listing: a reserved domain, a number set aside for fiction, and a license from nowhere. */
export const sampleTherapist = (id: string, details: Partial<Therapist> = {}): Therapist => ({
  id,
  name: 'Sample Therapist',
  credentials: { en: 'Fictional psychologist', es: 'Perfil ficticio de psicología', zh: '虚构的心理咨询师' },
  about: {
    en: 'This listing is sample data for trying the app. The person does not exist.',
    es: 'Este perfil es un ejemplo para probar la app. La persona no existe.',
    zh: '这份资料只是用来试用应用的示例，并无此人。',
  },
  licenseNumber: 'SAMPLE-0000',
  licenseRegion: 'Nowhere (sample)',
  countries: ['MX'],
  languages: ['es', 'en'],
  specialties: ['anxiety', 'depression'],
  modality: 'both',
  feeMin: 600,
  feeMax: 1200,
  currency: 'MXN',
  contactUrl: `https://example.com/${id}`,
  messagingUrl: `https://example.com/${id}/chat`,
  phone: '+1 202 555 0100',
  ...details,
});

const VERIFIED: Partial<Therapist>[] = [
  { name: 'Ana Ejemplo', specialties: ['anxiety', 'stress', 'selfEsteem'] },
  { name: 'Bruno Ficticio', specialties: ['grief', 'trauma'], modality: 'in_person', messagingUrl: null },
  {
    name: 'Clínica de Muestra',
    languages: ['es'],
    specialties: ['family', 'addiction'],
    feeMin: 0,
    feeMax: 0,
  },
  {
    name: 'Dani Inventado',
    countries: ['CO', 'PE', 'CL', 'AR'],
    languages: ['es', 'pt'],
    modality: 'online',
    feeMin: 90_000,
    feeMax: 150_000,
    currency: 'COP',
  },
  {
    name: 'Erin Example',
    countries: ['US'],
    specialties: ['lgbtq', 'couples', 'eating'],
    feeMin: 90,
    feeMax: 160,
    currency: 'USD',
  },
  {
    name: '示例 Lin Sample',
    countries: ['CN', 'SG', 'US', 'MX'],
    languages: ['zh', 'en'],
    specialties: ['migration', 'sleep', 'depression'],
    modality: 'online',
    feeMin: 400,
    feeMax: 400,
    currency: 'CNY',
  },
];

export const seedTherapists: Seeder = async (_server, { admin }) => {
  for (const [index, details] of VERIFIED.entries()) {
    const id = `sample-${index + 1}`;
    await admin.post('/admin/therapists', sampleTherapist(id, details));
    await admin.put(`/admin/therapists/${id}/verification?version=1`);
  }
  await admin.post(
    '/admin/therapists',
    sampleTherapist('sample-unverified', { name: 'Pat Placeholder', licenseNumber: '' }),
  );
};
