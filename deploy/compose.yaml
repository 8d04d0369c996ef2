name: kalitka

x-service: &service
  restart: unless-stopped
  # Unlike the default driver, this one rotates its files.
  logging: { driver: local }

x-server-environment: &server-environment
  DATABASE_URL: postgresql://kalitka:${POSTGRES_PASSWORD:?}@postgres/kalitka
  REDIS_URL: redis://redis:6379/0
  TRUSTED_PROXY_COUNT: 1
  S3__ENDPOINT_URL: http://s3:8333
  S3__BUCKET: kalitka
  S3__ACCESS_KEY_ID: kalitka
  APNS__PRIVATE_KEY_FILE: /run/secrets/apns-key
  FCM__SERVICE_ACCOUNT_FILE: /run/secrets/fcm-service-account

x-server: &server
  <<: *service
  build: { context: ../apps/server, dockerfile: ../../deploy/Dockerfile }
  env_file: .env
  environment: *server-environment
  secrets: [apns-key, fcm-service-account]
  init: true
  cap_drop: [ALL]
  security_opt: ["no-new-privileges:true"]
  ulimits: { nofile: 65536 }
  depends_on:
    migrate: { condition: service_completed_successfully }
    redis: { condition: service_started }

x-web: &web
  <<: *server
  healthcheck:
    test:
      - CMD
      - python
      - -c
      - import urllib.request; urllib.request.urlopen("http://127.0.0.1:8000/health/ready")
    interval: 10s
    start_period: 30s

services:
  proxy:
    <<: *service
    image: nginx:1.28-alpine
    ports: ["443:443"]
    volumes:
      - ./nginx.conf:/etc/nginx/nginx.conf:ro
      - ./secrets/tls:/etc/nginx/tls:ro
    ulimits: { nofile: 65536 }
    # nginx resolves upstream names once, so it restarts when these containers are replaced.
    depends_on:
      web: { condition: service_healthy, restart: true }
      sockets: { condition: service_started, restart: true }
      media: { condition: service_started, restart: true }

  web:
    <<: *web
    environment: { <<: *server-environment, WEB_CONCURRENCY: "${WEB_PROCESS_COUNT:-4}" }

  sockets:
    <<: *web
    environment: { <<: *server-environment, WEB_CONCURRENCY: "${SOCKET_PROCESS_COUNT:-3}" }

  media:
    <<: *web
    # The default is 1024, so on a saturated host rings and doors run before video.
    cpu_shares: 128
    environment: { <<: *server-environment, WEB_CONCURRENCY: "${MEDIA_PROCESS_COUNT:-2}" }
    volumes: ["chunk-cache:/var/cache/kalitka"]

  calls-worker:
    <<: *server
    command: >-
      celery --app kalitka.worker:celery --quiet worker --queues calls
      --pool threads --concurrency 32 --without-gossip --without-mingle --without-heartbeat

  default-worker:
    <<: *server
    command: >-
      celery --app kalitka.worker:celery --quiet worker --queues default
      --pool threads --concurrency 16 --without-gossip --without-mingle --without-heartbeat

  # Only the prefork pool enforces an export's time limit.
  exports-worker:
    <<: *server
    cpu_shares: 128
    command: >-
      celery --app kalitka.worker:celery --quiet worker --queues exports
      --pool prefork --concurrency 2 --without-gossip --without-mingle --without-heartbeat

  beat:
    <<: *server
    command: celery --app kalitka.worker:celery --quiet beat

  migrate:
    <<: *server
    command: flask --app kalitka.wsgi db upgrade
    restart: "no"
    depends_on:
      postgres: { condition: service_healthy }

  postgres:
    <<: *service
    image: postgres:15
    # A ring waits for its snapshot's insert, and the default method is slow to give up on a JPEG.
    command: postgres -c max_connections=200 -c default_toast_compression=lz4
    shm_size: 256mb
    environment:
      POSTGRES_USER: kalitka
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes: ["postgres-data:/var/lib/postgresql/data"]
    healthcheck:
      # Over TCP, because the image's temporary first-start server listens only on a Unix socket.
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, kalitka]
      interval: 5s
      start_period: 60s

  redis:
    <<: *service
    image: redis:7-alpine
    command: redis-server --appendonly yes
    volumes: ["redis-data:/data"]

  s3:
    <<: *service
    image: chrislusf/seaweedfs:4.18
    cpu_shares: 128
    # The master, volume and filer APIs have no authentication, so they stay on loopback.
    command: >-
      server -dir=/data -volume.max=0 -master.volumeSizeLimitMB=1024 -master.telemetry=false
      -ip=127.0.0.1 -s3 -s3.ip.bind=0.0.0.0 -s3.port.iceberg=0
    environment:
      AWS_ACCESS_KEY_ID: kalitka
      AWS_SECRET_ACCESS_KEY: ${S3__SECRET_ACCESS_KEY:?}
    volumes: ["s3-data:/data"]

secrets:
  apns-key: { file: ./secrets/apns-key.p8 }
  fcm-service-account: { file: ./secrets/fcm-service-account.json }

volumes:
  chunk-cache:
  postgres-data:
  redis-data:
  s3-data:
