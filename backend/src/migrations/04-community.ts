import type { MigrationInterface } from 'typeorm';

export class Community1799000000004 implements MigrationInterface {
  async up() {}

  async down() {}
}
