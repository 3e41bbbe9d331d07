import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { DirectoryPage, DirectoryQuery, ListedTherapist } from '@remanso/core/contracts';
import { THERAPIST_LIMITS } from '@remanso/core/therapists';
import { Repository } from 'typeorm';
import { TherapistEntity } from '../content/entities/therapist.entity';
import { toItem } from '../content/kinds';
import { cutPage } from '../database/pages';
import { Refusal } from '../http/refusal';

const toListing = (row: TherapistEntity): ListedTherapist => ({
  ...toItem('therapists', row),
  verifiedAt: row.verifiedAt!.toISOString(),
});

/** What members see of therapists. */
@Injectable()
export class DirectoryService {
  constructor(@InjectRepository(TherapistEntity) private readonly therapists: Repository<TherapistEntity>) {}

  async page({ country, language, specialty, modality, after }: DirectoryQuery): Promise<DirectoryPage> {
    const { pageSize } = THERAPIST_LIMITS;
    const query = this.listed()
      .orderBy('t.name')
      .addOrderBy('t.id')
      .limit(pageSize + 1);
    if (country) query.andWhere(':country = ANY(t.countries)', { country });
    if (language) query.andWhere(':language = ANY(t.languages)', { language });
    if (specialty) query.andWhere(':specialty = ANY(t.specialties)', { specialty });
    if (modality) query.andWhere("t.modality IN (:modality, 'both')", { modality });
    if (after)
      query.andWhere('(t.name, t.id) > (SELECT name, id FROM therapists WHERE id = :after)', { after });

    const { rows, next } = cutPage(await query.getMany(), pageSize, ({ id }) => id);
    return { therapists: rows.map(toListing), next };
  }

  async get(id: string): Promise<ListedTherapist> {
    const row = await this.listed().andWhere({ id }).getOne();
    if (!row) throw new Refusal('not_found');
    return toListing(row);
  }

  private listed() {
    return this.therapists.createQueryBuilder('t').where('t.verified AND NOT t.removed');
  }
}
