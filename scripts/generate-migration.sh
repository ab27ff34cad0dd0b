#!/usr/bin/env bash
# Writes a migration for what has changed in server/storage/schema.
#   generate-migration.sh NAME     adds one
#   generate-migration.sh --first  replaces them all with one, which no existing database can then follow
set -euo pipefail
cd "$(dirname "$0")/.."
out=server/storage/migrations
name=${1:?Give the migration a name, or pass --first.}
if [ "$name" = --first ]; then
  rm -rf "$out"
  name=first
fi
npx drizzle-kit generate --dialect postgresql --schema 'server/storage/schema/*.ts' --out "$out" --name "$name"
npx prettier --log-level error --write "$out/meta"
