"""Production settings. gunicorn reads this file from its working directory."""

import ctypes
import platform

from hen_record.limits import (
    ACTIVE_REQUESTS_PER_PROCESS,
    EMAIL_REQUESTS_PER_PROCESS,
    SOCKETS_PER_PROCESS,
)

wsgi_app = "hen_record:create_app()"
worker_class = "gthread"
threads = SOCKETS_PER_PROCESS + ACTIVE_REQUESTS_PER_PROCESS + EMAIL_REQUESTS_PER_PROCESS
# A stopping worker waits this long for open sockets. The app's request timeout is also 15 s.
graceful_timeout = 15
control_socket_disable = True

# glibc spreads threads over many malloc arenas, and each retains the buffers of its largest
# request. A single arena, as with MALLOC_ARENA_MAX=1, keeps a worker's memory bounded.
M_ARENA_MAX = -8
if platform.libc_ver()[0] == "glibc":
    ctypes.CDLL(None).mallopt(M_ARENA_MAX, 1)
