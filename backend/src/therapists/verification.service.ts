import { Injectable } from '@nestjs/common';
import { EditorService, UNVERIFIED, type SeenTarget } from '../content/editing/editor.service';
import type { TherapistEntity } from '../content/entities/therapist.entity';
import { Refusal } from '../http/refusal';

type SeenListing = Omit<SeenTarget, 'kind'>;

const LICENSE_FIELDS = ['licenseNumber', 'licenseRegion'] as const;
// A dash or an invisible character is no license.
const SAYS_SOMETHING = /[\p{Letter}\p{Number}]/u;

@Injectable()
export class VerificationService {
  constructor(private readonly editor: EditorService) {}

  verify(listing: SeenListing) {
    return this.editor.change({ kind: 'therapists', ...listing }, (row: TherapistEntity) => {
      const blank = LICENSE_FIELDS.filter((field) => !SAYS_SOMETHING.test(row[field]));
      if (blank.length > 0)
        throw new Refusal('invalid', Object.fromEntries(blank.map((field) => [field, 'needed_to_verify'])));
      return { action: 'verified', columns: { verifiedAt: new Date(), verifiedBy: listing.adminId } };
    });
  }

  withdraw(listing: SeenListing) {
    return this.editor.change({ kind: 'therapists', ...listing }, () => ({
      action: 'withdrawn',
      columns: UNVERIFIED,
    }));
  }
}
