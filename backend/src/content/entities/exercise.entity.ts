import type { ExerciseCategory } from '@remanso/core/content';
import type { Exercise } from '@remanso/core/contracts';
import type { Translatable } from '@remanso/core/languages';
import { Column, Entity } from 'typeorm';
import { ItemEntity } from './item.entity';

@Entity('exercises')
export class ExerciseEntity extends ItemEntity implements Exercise {
  @Column('text') category!: ExerciseCategory;
  @Column('jsonb') title!: Translatable;
  @Column('jsonb') summary!: Translatable;
  @Column('integer') minutes!: number;
  @Column('jsonb', { nullable: true }) pattern!: Exercise['pattern'];
  @Column('jsonb') steps!: Exercise['steps'];
}
