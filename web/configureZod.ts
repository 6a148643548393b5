import { z } from 'zod';

// zod probes for eval when a schema is created, which the Content Security Policy reports as a
// violation. An entry imports this module before any that creates a schema.
z.config({ jitless: true });
