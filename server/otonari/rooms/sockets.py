from otonari.core.runtime import Runtime
from otonari.realtime.handlers import register_event_handler
from otonari.rooms import presence
from otonari.rooms.schemas import HeartbeatEvent, JoinEvent, ParticipantEvent, SignalEvent


def register_socket_handlers(runtime: Runtime) -> None:
    register_event_handler(runtime, "room:join", JoinEvent, presence.join_room)
    register_event_handler(runtime, "room:heartbeat", HeartbeatEvent, presence.record_heartbeat)
    register_event_handler(runtime, "room:signal", SignalEvent, presence.relay_signal)
    register_event_handler(runtime, "room:leave", ParticipantEvent, presence.leave_room)
