from contextlib import ExitStack

import pytest
from hypothesis import settings

from support.blender_process import BlenderProcess
from support.client import Credentials
from support.display import open_virtual_display
from support.phone import Phone
from support.waiting import wait_until

settings.register_profile("seeded", derandomize=True, database=None, deadline=None)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def display():
    with open_virtual_display():
        yield


@pytest.fixture(scope="session")
def shared_blender(display, tmp_path_factory):
    with BlenderProcess(tmp_path_factory.mktemp("profile")) as process:
        process.install_and_start()
        yield process


@pytest.fixture
def blender(shared_blender):
    """A listening Blender with a new scene. The test fails if the add-on raises an exception."""
    wait_until(lambda: shared_blender.get_status_text() == "Waiting for a phone")
    shared_blender.reset_scene()
    log_offset = shared_blender.log_path.stat().st_size
    yield shared_blender
    log = shared_blender.log_path.read_bytes()[log_offset:].decode()
    print(log)
    assert "Dollyhand: A tick failed" not in log
    assert "Error in bpy.app.handlers" not in log


@pytest.fixture
def launch_blender(display, tmp_path):
    """Starts Blenders of the test's own, which share one new profile unless given another."""
    with ExitStack() as processes:
        yield lambda profile="profile": processes.enter_context(BlenderProcess(tmp_path / profile))


@pytest.fixture
def connect_phone(blender):
    """Pairs a new phone, or connects one again with its `credentials`."""
    with ExitStack() as phones:
        yield lambda credentials=None: phones.enter_context(
            Phone(credentials or Credentials.from_url(blender.get_pairing_url()))
        )


@pytest.fixture
def phone(connect_phone):
    return connect_phone()
