# The server, its database, and Caddy for TLS. Settings come from .env: see docs/deployment.md.
services:
  server:
    build: .
    restart: unless-stopped
    stop_grace_period: 30s
    env_file: .env
    environment:
      DATABASE_URL: postgres://outdoor:${POSTGRES_PASSWORD:?set it in .env}@database/outdoor
      PUBLIC_URL: https://${DOMAIN:?set it in .env}
      TRUSTED_PROXIES: 1
    volumes:
      - ./maps:/maps:ro
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: outdoor
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    healthcheck:
      test: ["CMD", "pg_isready", "--host=127.0.0.1", "--username=outdoor"]
      interval: 5s
    volumes:
      - database:/var/lib/postgresql/data

  proxy:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${DOMAIN:?set it in .env} --to server:8080
    ports:
      - "80:80"
      - "443:443"
    volumes:
      - certificates:/data

volumes:
  database:
  certificates:
