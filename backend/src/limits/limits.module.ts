import { Module } from '@nestjs/common';
import { DailyLimits } from './daily-limits';
import { RateLimits } from './rate-limits';

@Module({ providers: [DailyLimits, RateLimits], exports: [DailyLimits, RateLimits] })
export class LimitsModule {}
