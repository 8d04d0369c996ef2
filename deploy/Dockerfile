# The build context is apps/server.
FROM python:3.11-slim-bookworm AS build

RUN pip install --no-cache-dir poetry==2.5.4 && python -m venv /opt/kalitka
WORKDIR /source
COPY pyproject.toml poetry.lock ./
RUN VIRTUAL_ENV=/opt/kalitka poetry install --only main --no-root --compile
COPY src src
RUN poetry build --format wheel && /opt/kalitka/bin/pip install --no-deps dist/*.whl


FROM python:3.11-slim-bookworm

RUN useradd --uid 10001 --create-home --home-dir /var/lib/kalitka kalitka \
    && install --directory --owner kalitka /var/cache/kalitka
COPY --from=build /opt/kalitka /opt/kalitka
ENV PATH=/opt/kalitka/bin:$PATH PYTHONUNBUFFERED=1
# A container's processes share their metrics through this tmpfs, which is empty at each start.
ENV PROMETHEUS_MULTIPROC_DIR=/dev/shm WORKER_METRICS_HOST=0.0.0.0 WORKER_METRICS_PORT=9100
USER kalitka
WORKDIR /var/lib/kalitka
EXPOSE 8000 9100
CMD ["gunicorn", "--config", "python:kalitka.gunicorn_config", "--bind", "0.0.0.0:8000"]
