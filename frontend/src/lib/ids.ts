import nacl from 'tweetnacl';
import { v4 } from 'uuid';

export const newId = () => v4({ random: nacl.randomBytes(16) });
