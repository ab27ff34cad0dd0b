#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL on loopback.
# TEST_DATABASE_RESTART is a command that crashes that server and starts it again.
set -euo pipefail
[ $# -gt 0 ] || { echo "Usage: $0 COMMAND..." >&2; exit 2; }

initdb=$(command -v initdb || ls /usr/lib/postgresql/*/bin/initdb 2>/dev/null | sort -V | tail -1) || true
[ -n "$initdb" ] || { echo 'PostgreSQL is not installed: initdb was not found.' >&2; exit 1; }

folder=$(mktemp -d)
as=
if [ "$(id -u)" = 0 ]; then
  # PostgreSQL refuses to run as root.
  chown nobody "$folder"
  as='runuser -u nobody --'
fi
port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close() })")
control="cd $folder && $as $(dirname "$initdb")/pg_ctl --silent --wait -D $folder/data -l $folder/log"
trap '(eval "$control -m immediate stop") || true; rm -rf "$folder"' EXIT

(cd "$folder" && $as "$initdb" -D data -U forthway --auth trust --encoding UTF8 --locale C --no-sync >/dev/null)
printf "listen_addresses = '127.0.0.1'\nport = %s\nunix_socket_directories = ''\n" "$port" >>"$folder/data/postgresql.conf"
(eval "$control start")

TEST_DATABASE_URL="postgres://forthway@127.0.0.1:$port/postgres" TEST_DATABASE_RESTART="$control -m immediate restart" "$@"
