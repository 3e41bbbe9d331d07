import type { MigrationInterface } from 'typeorm';

export class Companion1799000000006 implements MigrationInterface {
  async up() {}

  async down() {}
}
