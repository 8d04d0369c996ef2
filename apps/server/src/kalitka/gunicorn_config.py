"""gunicorn settings of the production web processes. WEB_CONCURRENCY sets the process count."""

wsgi_app = "kalitka.wsgi:app"
worker_class = "gevent"
# Each socket takes one connection, so the limit leaves room for HTTP beside 2,000 sockets.
worker_connections = 4000
# Longer than the proxy's timeout, so the proxy never reuses a connection that is being closed.
keepalive = 75
# Long enough for a door command to finish. Open sockets never finish by themselves.
graceful_timeout = 8
control_socket_disable = True
