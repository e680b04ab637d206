import { z } from 'zod';

// zod would try to compile its schemas, which the content security policy forbids and reports.
z.config({ jitless: true });
