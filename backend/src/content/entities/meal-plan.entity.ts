import type { PlanPeriod } from '@remanso/core/content';
import type { MealPlan } from '@remanso/core/contracts';
import type { Translatable } from '@remanso/core/languages';
import { Column, Entity } from 'typeorm';
import { ItemEntity } from './item.entity';

@Entity('meal_plans')
export class MealPlanEntity extends ItemEntity implements MealPlan {
  @Column('text') period!: PlanPeriod;
  @Column('jsonb') title!: Translatable;
  @Column('jsonb') summary!: Translatable;
  @Column('jsonb') days!: MealPlan['days'];
}
