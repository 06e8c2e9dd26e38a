import time
from concurrent.futures import ThreadPoolExecutor

TIMEOUT_SECONDS = 30


def run_concurrently(function, arguments):
    """Call `function` with each argument, one thread each, and return the results in order."""
    arguments = list(arguments)
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, arguments))


def wait_until(predicate):
    """Poll for a state of another process or thread."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"predicate still false after {TIMEOUT_SECONDS} s"
        time.sleep(0.01)
