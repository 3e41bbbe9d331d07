import type { MigrationInterface } from 'typeorm';

export class Content1799000000005 implements MigrationInterface {
  async up() {}

  async down() {}
}
