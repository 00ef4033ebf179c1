import { z } from 'zod';

// The web app's content security policy forbids the `eval` with which zod would compile schemas.
z.config({ jitless: true });
