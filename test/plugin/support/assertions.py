from functools import partial

import pytest

approximately = partial(pytest.approx, abs=1e-4)
approximately_degrees = partial(pytest.approx, abs=2e-3)
