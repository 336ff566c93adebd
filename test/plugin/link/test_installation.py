import socket
import zipfile
from pathlib import Path

import pytest

from support.blender_process import ZIP_PATH, BlenderCallError
from support.client import Credentials
from support.phone import Phone
from support.waiting import wait_until

BUNDLED_LIBRARIES = {"websockets", "segno", "ifaddr", "fastjsonschema"}


def test_zip_is_pure_python_under_one_directory():
    names = zipfile.ZipFile(ZIP_PATH).namelist()

    assert {name.split("/")[0] for name in names} == {"dollyhand"}
    assert [name for name in names if name.endswith((".so", ".pyd", ".dll", ".dylib", ".pyc"))] == []


def test_bundled_libraries_are_never_loaded_into_blender(blender, phone):
    phone.record_take(0.5)

    assert BUNDLED_LIBRARIES.isdisjoint(blender.list_loaded_modules())


def test_read_only_directory_with_spaces_and_accents_works_and_is_not_written(launch_blender):
    blender = launch_blender("Zoë's profile é")
    blender.install_zip(ZIP_PATH)
    directory = Path(blender.get_addon_directory())
    installed = set(directory.rglob("*"))
    for path in [directory, *installed]:
        path.chmod(0o555)

    with Phone(Credentials.from_url(blender.start_listening())) as phone:
        phone.configure()
        assert phone.receive("frame")
        assert phone.record_take(1)["inUse"]

    assert set(directory.rglob("*")) == installed


def test_disabling_in_mid_stream_leaves_nothing_and_reinstalling_keeps_the_pairing(launch_blender):
    blender = launch_blender()
    credentials = Credentials.from_url(blender.install_and_start())
    with Phone(credentials) as phone:
        blender.slow_down_frame_changes(0.05)
        phone.configure()
        phone.start_take()
        phone.perform_move(1)
        wait_until(lambda: blender.get_anti_aliasing() == "OFF")

        assert blender.disable_addon_and_list_leftovers() == []

    assert (blender.find_helpers(), blender.get_anti_aliasing()) == ([], "8")
    assert [*blender.temporary_directory.glob("dollyhand*"), *blender.temporary_directory.glob("pymp*")] == []
    with pytest.raises(ConnectionRefusedError):
        socket.create_connection(("127.0.0.1", credentials.port))

    blender.install_zip(ZIP_PATH)
    assert (blender.get_pairing_url(), blender.get_status_text(), len(blender.read_keys())) == ("", "Off", 25)
    blender.start_listening(credentials.port)
    with Phone(credentials) as phone:
        assert phone.record_take(1)["name"] == "Camera T02"


def test_second_blender_moves_to_the_next_port(blender, launch_blender):
    taken_port = Credentials.from_url(blender.get_pairing_url()).port
    second = launch_blender()
    second.install_zip(ZIP_PATH)

    with Phone(Credentials.from_url(second.start_listening(taken_port))) as phone:
        assert phone.credentials.port > taken_port


def test_missing_module_names_its_package(launch_blender):
    blender = launch_blender()
    blender.hide_module("OpenImageIO")

    with pytest.raises(BlenderCallError, match="python3-openimageio"):
        blender.install_and_start()


def test_without_numpy_the_add_on_still_loads_a_panel(launch_blender):
    blender = launch_blender()
    blender.hide_module("numpy")

    blender.install_zip(ZIP_PATH)

    assert blender.list_addon_types() == ["DOLLYHAND_PT_missing_packages"]
