import uuid

from scipy.spatial.transform import Rotation

from support.client import Client

CAPTURE_FPS = 60


def create_quaternion(*euler_degrees):
    return Rotation.from_euler("xyz", euler_degrees, degrees=True).as_quat().tolist()


class Phone(Client):
    """A welcomed client with a clock of its own, so that a take of any length can be sent at once."""

    def __init__(self, credentials):
        super().__init__(credentials)
        self.time = 100.0
        self.take_id = None
        self.authenticate()
        self.receive("welcome")
        self.receive("takes")
        self.skip_messages("origin")

    def get_time(self):
        return self.time

    def configure(self, **fields):
        defaults = {
            "captureFps": 60,
            "streamFps": 60,
            "streamQuality": "high",
            "maxWidth": 320,
            "maxHeight": 180,
        }
        self.send("config", **{**defaults, **fields})

    def send_pose(self, pos=None, quat=None, **fields):
        pose = {"pos": list(self.origin["pos"] if pos is None else pos), "quat": quat or self.origin["quat"]}
        self.send("pose", **{"t": self.get_time(), "epoch": self.origin["epoch"], **pose, **fields})

    def move_to(self, pos=None, quat=None, **fields):
        self.time += 1 / CAPTURE_FPS
        self.send_pose(pos, quat, **fields)

    def synchronize(self):
        """Return once Blender has handled everything sent so far, and published what followed from it."""
        for _ in range(2):
            self.send("pick-focus", x=0, y=0)
            self.receive("focus-picked")

    def request_origin(self, message_type, /, **fields):
        self.synchronize()
        self.skip_messages("origin")
        self.send(message_type, **fields)
        self.receive("origin")
        self.synchronize()
        return self.origin

    def scrub_to(self, frame):
        self.send("transport", action="scrub", frame=frame)
        self.synchronize()

    def find_camera(self, name):
        self.synchronize()
        return next(camera for camera in self.get_latest("cameras")["cameras"] if camera["name"] == name)

    def select_camera(self, name):
        return self.request_origin("select-camera", id=self.find_camera(name)["id"])

    def start_take(self, policy="replaceRange", channels=("position", "rotation"), **fields):
        self.take_id = str(uuid.uuid4())
        self.time += 1
        start = {"takeId": self.take_id, "t": self.get_time(), "keyPolicy": policy, "channels": channels}
        self.send("record", action="start", **start, **fields)

    def perform_move(self, seconds, position=None, rotation=None, focal=None):
        """Send `seconds` of samples. Each argument maps the seconds since this call to a value."""
        start_time = self.time
        for index in range(round(seconds * CAPTURE_FPS) + 1):
            elapsed = index / CAPTURE_FPS
            self.time = start_time + elapsed
            self.send_pose(position and position(elapsed), rotation and create_quaternion(*rotation(elapsed)))
            if focal:
                self.send("focal", t=self.time, mm=focal(elapsed))

    def stop_take(self):
        self.send("record", action="stop", takeId=self.take_id, t=self.get_time())
        take = self.receive("take", takeId=self.take_id)
        self.send("take-ack", takeId=self.take_id)
        self.synchronize()
        self.skip_messages("take")
        return take

    def record_take(self, seconds, position=None, rotation=None, focal=None, **start_options):
        self.start_take(**start_options)
        self.perform_move(seconds, position, rotation, focal)
        return self.stop_take()

    def edit_take(self, take, action, **fields):
        self.send("edit-take", takeId=take["takeId"], action=action, **fields)
        answer = self.receive("take", takeId=take["takeId"])
        self.synchronize()
        return answer
