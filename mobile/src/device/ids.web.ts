// expo-crypto needs `crypto.randomUUID`, which browsers offer only over HTTPS and on loopback.
export { v4 as newId } from 'uuid';
