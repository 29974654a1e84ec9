import { registerRootComponent } from 'expo';
import * as z from 'zod';
import { App } from './App';

// Zod would compile its schemas with `new Function`, which the web app's content security policy forbids.
z.config({ jitless: true });

registerRootComponent(App);
