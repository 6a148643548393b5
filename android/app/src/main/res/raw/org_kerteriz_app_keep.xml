<?xml version="1.0" encoding="utf-8"?>
<!-- Only JavaScript references these resources. Metro generates raw/keep.xml, so this file has another name. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@drawable/ic_notification,@raw/alarm,@raw/offer" />
