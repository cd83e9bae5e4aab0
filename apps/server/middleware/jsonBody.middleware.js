import express from 'express';

const MAX_BODY_BYTES = 1024;

// express.json() takes in the whole of an oversized body before it refuses it.
function refuseDeclaredOversize(req, res, next) {
  if (Number(req.get('Content-Length')) > MAX_BODY_BYTES) next({ status: 413, type: 'entity.too.large' });
  else next();
}

export const smallJsonBody = [
  refuseDeclaredOversize,
  express.json({ limit: MAX_BODY_BYTES, inflate: false }),
];
