#!/usr/bin/env bash
# generate-migration.sh NAME: adds a migration for what has changed in server/storage/schema.
set -euo pipefail
cd "$(dirname "$0")/.."
name=${1:?Give the migration a name.}
npx drizzle-kit generate --dialect postgresql --schema 'server/storage/schema/*.ts' --out server/storage/migrations --name "$name"
