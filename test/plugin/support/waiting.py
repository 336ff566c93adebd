import time


def wait_until(get_value, timeout=10):
    """Return the first truthy value of `get_value`."""
    deadline = time.monotonic() + timeout
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"The condition was not met within {timeout} s"
        time.sleep(0.01)
    return value
