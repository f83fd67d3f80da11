<resources>
    <color name="accent">#5FD07A</color>
</resources>
