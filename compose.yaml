# One machine. Fill in .env, add POSTGRES_PASSWORD to it, and run `docker compose up -d --build`.
name: mynah

services:
  mynah:
    build: .
    init: true
    restart: unless-stopped
    stop_grace_period: 30s
    env_file: .env
    environment:
      DATABASE_URL: postgres://mynah:${POSTGRES_PASSWORD}@postgres/mynah
      DATA_DIR: /data
      HOST: 0.0.0.0
      PORT: 3000
    ports:
      # For the proxy on this machine that ends TLS.
      - 127.0.0.1:3000:3000
    volumes:
      - media:/data
    depends_on:
      postgres:
        condition: service_healthy
    healthcheck:
      test: [CMD, node, -e, "fetch('http://127.0.0.1:3000/api/v1/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
      start_period: 1m

  postgres:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: mynah
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env to the output of openssl rand -hex 32}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=mynah]
      interval: 5s

volumes:
  database:
  media:
