"""Production settings. gunicorn reads this file from its working directory."""

from hen_record.limits import SOCKETS_PER_PROCESS

HTTP_THREAD_COUNT = 16

wsgi_app = "hen_record:create_app()"
worker_class = "gthread"
# An open socket occupies a thread for its whole lifetime.
threads = SOCKETS_PER_PROCESS + HTTP_THREAD_COUNT
# A stopping worker waits this long for open sockets. The app's request timeout is also 15 s.
graceful_timeout = 15
control_socket_disable = True
