import { Router } from 'express';

/** Creates the router mounted at `/office`. */
export function createBackOfficeRouter() {
  return Router();
}
